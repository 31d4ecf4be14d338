import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useCardDetail } from '../../hooks/card';
import type { StackScreenProps } from '../../navigation/routes';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme/tokens';
import { CardDetailContent } from './CardDetailContent';
import { HERO_CARD_WIDTH } from './CardHero';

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
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <QueryView
          query={detailQuery}
          errorTitle="Couldn't load this card"
          skeleton={<CardDetailSkeleton />}
        >
          {() => (
            <EmptyState
              icon="cloud-download-outline"
              title="This card hasn't downloaded yet"
              message="It appears here as soon as the card catalogue is up to date."
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function CardDetailSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <View style={styles.centered}>
        <Skeleton width={HERO_CARD_WIDTH} height={HERO_CARD_WIDTH / CARD_ASPECT_RATIO} />
      </View>
      <Skeleton width="55%" height={24} />
      <Skeleton width="75%" height={14} />
      <Skeleton width="100%" height={96} />
      <Skeleton width="100%" height={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  centered: { alignItems: 'center' },
});
