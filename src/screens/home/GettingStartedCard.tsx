import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TipRow } from '../../components/TipRow';
import { useContentStore } from '../../hooks/useStores';
import { useContentUpdateLabel } from './useContentUpdateLabel';

export function GettingStartedCard(): ReactElement {
  const { t } = useTranslation();
  const firstTip = useContentStore(state => state.catalog.activeTips[0]);
  return (
    <RowGroup>
      {firstTip && <TipRow tip={firstTip} />}
      <ListRow
        icon={CloudCheck}
        title={t('home.readyOffline')}
        subtitle={useContentUpdateLabel()}
      />
    </RowGroup>
  );
}
