export type Section = 'verbal' | 'quantitative' | 'writing';

export type QuestionFormat = 'singleChoice' | 'multiSelect' | 'multiBlank';

export interface Subject {
  id: string;
  name: string;
  section: Section;
  sortOrder: number;
  active: boolean;
}

export interface Choice {
  id: string;
  text: string;
  /** Why the choice is incorrect; null for a correct choice. */
  explanation: string | null;
  blankIndex: number | null;
}

export interface Comparison {
  quantityA: string;
  quantityB: string;
}

export interface Figure {
  svg: string;
  altText: string;
}

export interface ChartSeries {
  name: string;
  values: number[];
}

export interface Chart {
  type: 'bar' | 'line' | 'circle';
  title: string;
  unit: string;
  categories: string[];
  series: ChartSeries[];
}

export interface Passage {
  id: string;
  text: string;
  chart: Chart | null;
}

export interface Question {
  id: string;
  subjectId: string;
  topic: string;
  format: QuestionFormat;
  stem: string;
  choices: Choice[];
  correctChoiceIds: string[];
  requiredChoiceCount: number | null;
  rationale: string;
  /** An integer from 1 to 5. */
  difficulty: number;
  passageId: string | null;
  comparison: Comparison | null;
  figure: Figure | null;
  chart: Chart | null;
  version: number;
  retired: boolean;
  updatedAt: string;
}

export interface Tip {
  id: string;
  category: string;
  title: string;
  body: string;
  sortOrder: number;
  subjectId: string | null;
  retired: boolean;
  updatedAt: string;
}

/** The cached content, indexed for look-up. The maps include retired and inactive records. */
export interface Catalog {
  activeSubjects: readonly Subject[];
  activeQuestions: readonly Question[];
  activeTips: readonly Tip[];
  subjectsById: ReadonlyMap<string, Subject>;
  questionsById: ReadonlyMap<string, Question>;
  passagesById: ReadonlyMap<string, Passage>;
  tipsById: ReadonlyMap<string, Tip>;
}
