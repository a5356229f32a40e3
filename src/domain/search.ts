import type { Catalog, Question, Tip } from './contentTypes';

interface SearchEntry<Item> {
  item: Item;
  /** The text that the result row shows. Matches here rank first. */
  primaryText: string;
  secondaryText: string;
}

export interface SearchIndex {
  questions: SearchEntry<Question>[];
  tips: SearchEntry<Tip>[];
}

export interface SearchResults {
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
): SearchEntry<Question> {
  const secondaryParts = [
    catalog.subjectsById.get(question.subjectId)?.name,
    question.topic,
    question.comparison?.quantityA,
    question.comparison?.quantityB,
    question.passageId && catalog.passagesById.get(question.passageId)?.text,
    ...question.choices.map(choice => choice.text),
  ];
  return {
    item: question,
    primaryText: normalizeText(question.stem),
    secondaryText: normalizeText(secondaryParts.join(' ')),
  };
}

export function buildSearchIndex(catalog: Catalog): SearchIndex {
  return {
    questions: catalog.activeQuestions.map(question =>
      indexQuestion(question, catalog),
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
  for (const { item, primaryText, secondaryText } of entries) {
    if (primaryText.includes(phrase)) {
      phraseMatches.push(item);
    } else if (terms.every(term => primaryText.includes(term))) {
      primaryMatches.push(item);
    } else if (
      terms.every(
        term => primaryText.includes(term) || secondaryText.includes(term),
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
