import type { ReactElement } from 'react';
import { ErrorState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useCardDetail } from '../../hooks/card';
import type { StackScreenProps } from '../../navigation/routes';
import { CardDetailContent } from './CardDetailContent';
import { CardDetailSkeleton } from './CardDetailSkeleton';
import { CardHeader } from './CardHeader';
import { MissingPrinting } from './MissingPrinting';

export function CardDetailScreen({
  route,
  navigation,
}: StackScreenProps<'CardDetail'>): ReactElement {
  const detailQuery = useCardDetail(route.params.cardId);
  if (detailQuery.data && !detailQuery.isError) {
    return (
      <CardDetailContent
        detail={detailQuery.data}
        entryId={route.params.entryId}
        onSelect={(cardId, entryId) => navigation.setParams({ cardId, entryId })}
      />
    );
  }
  if (detailQuery.isPending) {
    return (
      <Screen>
        <CardHeader title="" isCollapsed={false} />
        <CardDetailSkeleton />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        {detailQuery.isError ? (
          <ErrorState title="Couldn't load this card" onRetry={() => detailQuery.refetch()} />
        ) : (
          <MissingPrinting cardId={route.params.cardId} entryId={route.params.entryId} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
