import type { LucideIcon } from 'lucide-react-native';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Dices from 'lucide-react-native/icons/dices';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sigma from 'lucide-react-native/icons/sigma';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Variable from 'lucide-react-native/icons/variable';
import type { Tip } from '../../domain/contentTypes';

const ICONS_BY_SUBJECT_ID = new Map<string | null, LucideIcon>([
  ['text-completion', PencilLine],
  ['sentence-equivalence', Equal],
  ['reading-comprehension', ScanText],
  ['critical-reasoning', Scale],
  ['arithmetic', Divide],
  ['percents-and-rates', Percent],
  ['algebra', Variable],
  ['functions-and-graphs', ChartSpline],
  ['geometry', TriangleRight],
  ['statistics-and-probability', Dices],
  ['data-interpretation', ChartColumn],
  ['analytical-writing', NotebookPen],
]);

const ICONS_BY_CATEGORY = new Map([
  ['Verbal', BookA],
  ['Quantitative', Sigma],
  ['Writing', NotebookPen],
  ['Strategy', Signpost],
  ['Test day', CalendarCheck],
]);

export function getTipIcon({ subjectId, category }: Tip): LucideIcon {
  return (
    ICONS_BY_SUBJECT_ID.get(subjectId) ??
    ICONS_BY_CATEGORY.get(category) ??
    BookOpen
  );
}
