import type { TestCriteria } from '../../domain/questionPool';
import { i18n } from '../../i18n';

interface PoolDescription {
  canStart: boolean;
  message: string;
}

/** Says how many questions match, or why the test cannot start. */
export function describePool(
  criteria: TestCriteria,
  poolSize: number,
  requestedCount: number | null,
): PoolDescription {
  if (criteria.subjectIds.length === 0) {
    return { canStart: false, message: i18n.t('setup.noSubject') };
  }
  if (poolSize === 0) {
    const isFiltered =
      criteria.difficultyBand !== undefined || criteria.topic !== undefined;
    const scope = i18n.t(
      isFiltered ? 'setup.filteredScope' : 'setup.subjectScope',
    );
    return {
      canStart: false,
      message: i18n.t(`modes.${criteria.mode}.emptyPool`, { scope }),
    };
  }
  if (requestedCount === null) {
    return { canStart: false, message: i18n.t('setup.invalidCount') };
  }
  return {
    canStart: true,
    message: i18n.t(
      poolSize < requestedCount ? 'setup.smallPool' : 'setup.poolSize',
      { count: poolSize },
    ),
  };
}
