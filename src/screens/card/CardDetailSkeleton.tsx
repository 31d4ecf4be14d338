import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme/tokens';
import { HERO_CARD_WIDTH } from './CardHero';

export function CardDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.centered}>
        <Skeleton width={HERO_CARD_WIDTH} height={HERO_CARD_WIDTH / CARD_ASPECT_RATIO} />
      </View>
      <Skeleton width="55%" height={24} />
      <Skeleton width="75%" height={14} />
      <Skeleton width="100%" height={96} />
      <Skeleton width="100%" height={160} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  centered: { alignItems: 'center' },
});
