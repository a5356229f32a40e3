import type { Catalog, Question, Tip } from './contentTypes';

interface SearchEntry<Item> {
  item: Item;
  /** The text that the result row shows. Matches here rank first. */
  primaryText: string;
  secondaryText: string;
  /** One string that all questions on the passage share. */
  passageText?: string;
}

export interface SearchIndex {
  questions: SearchEntry<Question>[];
  tips: SearchEntry<Tip>[];
}

interface SearchResults {
  questions: Question[];
  tips: Tip[];
}

/** Unifies dashes, and drops case, accents, quotation marks, emphasis and TeX commands, none of which people type reliably. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[−–]/g, '-')
    .replace(/\\(?:[a-z]+|[()[\]])?|[\u0300-\u036f'‘’"“”*{},]/g, '');
}

/** Leaves out the rationale and explanations, whose words would point to the correct choice. */
function indexQuestion(
  question: Question,
  catalog: Catalog,
  passageTextsById: ReadonlyMap<string | null, string>,
): SearchEntry<Question> {
  const secondaryParts = [
    catalog.subjectsById.get(question.subjectId)?.name,
    question.topic,
    question.comparison?.quantityA,
    question.comparison?.quantityB,
    ...question.choices.map(choice => choice.text),
  ];
  return {
    item: question,
    primaryText: normalizeText(question.stem),
    secondaryText: normalizeText(secondaryParts.join(' ')),
    passageText: passageTextsById.get(question.passageId),
  };
}

export function buildSearchIndex(catalog: Catalog): SearchIndex {
  const passageTextsById = new Map(
    [...catalog.passagesById].map(([id, { text }]) => [
      id,
      normalizeText(text),
    ]),
  );
  return {
    questions: catalog.activeQuestions.map(question =>
      indexQuestion(question, catalog, passageTextsById),
    ),
    tips: catalog.activeTips.map(tip => ({
      item: tip,
      primaryText: normalizeText(tip.title),
      secondaryText: normalizeText(`${tip.category} ${tip.body}`),
    })),
  };
}

function findMatches<Item>(
  entries: SearchEntry<Item>[],
  terms: string[],
): Item[] {
  const phrase = terms.join(' ');
  const phraseMatches: Item[] = [];
  const primaryMatches: Item[] = [];
  const secondaryMatches: Item[] = [];
  for (const { item, primaryText, secondaryText, passageText } of entries) {
    if (primaryText.includes(phrase)) {
      phraseMatches.push(item);
    } else if (terms.every(term => primaryText.includes(term))) {
      primaryMatches.push(item);
    } else if (
      terms.every(
        term =>
          primaryText.includes(term) ||
          secondaryText.includes(term) ||
          passageText?.includes(term),
      )
    ) {
      secondaryMatches.push(item);
    }
  }
  return phraseMatches.concat(primaryMatches, secondaryMatches);
}

/** Finds the questions and tips that contain every word of `query`. */
export function searchContent(
  index: SearchIndex,
  query: string,
): SearchResults {
  const terms = normalizeText(query).match(/\S+/g);
  if (!terms) {
    return { questions: [], tips: [] };
  }
  return {
    questions: findMatches(index.questions, terms),
    tips: findMatches(index.tips, terms),
  };
}
