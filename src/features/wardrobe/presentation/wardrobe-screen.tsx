import { router } from 'expo-router';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { contentStyles, Screen, ScrollContent } from '@/components/screen/screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { UpgradePrompt } from '@/features/billing/presentation/upgrade-prompt';
import { useStoredHorses } from '@/features/horses/application/use-horses';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { useRugs, useWearersByRugId } from '../application/use-rugs';
import { sortRugsByFill, type Rug } from '../domain/rug';
import { RugStage } from './rug-stage';

const MIN_TWO_COLUMN_WIDTH = 280;

function openNewRug() {
  router.navigate('/rug/new');
}

export function WardrobeScreen() {
  const { tabs, wardrobe } = useCatalog();
  const isPro = useIsPro();
  const rugs = useRugs();

  return (
    <Screen
      title={wardrobe.title}
      backLabel={tabs.settings}
      actions={
        rugs.length > 0 && (
          <Button isCompact icon="add" accessibilityLabel={wardrobe.add} onPress={openNewRug} />
        )
      }
    >
      {isPro ? <WardrobeGrid rugs={rugs} /> : <UpgradePrompt feature="wardrobe" />}
    </Screen>
  );
}

function WardrobeGrid({ rugs }: Readonly<{ rugs: readonly Rug[] }>) {
  const { wardrobe, rugs: rugText } = useCatalog();
  const horses = useStoredHorses();
  const wearersByRugId = useWearersByRugId();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;

  function formatUsage(rug: Rug): string {
    const wearer = wearersByRugId.get(rug.id);
    if (wearer) return rugText.formatWornBy(wearer.name);
    const owner = horses.find(({ id }) => id === rug.horseId);
    return owner ? wardrobe.formatAssignedTo(owner.name) : wardrobe.anyHorse;
  }

  if (rugs.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          scene={{ coatColor: 'grey' }}
          title={wardrobe.emptyTitle}
          body={wardrobe.emptyBody}
        >
          <Button icon="add" label={wardrobe.add} onPress={openNewRug} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={sortRugsByFill(rugs)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <RugTile rug={item} usageText={formatUsage(item)} />
        </View>
      )}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={[contentStyles.list, styles.grid]}
    />
  );
}

function RugTile({ rug, usageText }: Readonly<{ rug: Rug; usageText: string }>) {
  const { wardrobe, rugs } = useCatalog();
  const details = [
    rugs.formatGrams(rug.fillG),
    rug.waterproof ? wardrobe.waterproof : wardrobe.notWaterproof,
    ...(rug.neckCover ? [wardrobe.neckCover] : []),
  ];
  return (
    <Touchable onPress={() => router.navigate(`/rug/${rug.id}`)} style={styles.stretched}>
      <Card style={[styles.stretched, styles.tile]}>
        <RugStage rug={rug} height={62} />
        <Column>
          <ThemedText variant="bodyStrong">{rug.name}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {usageText}
          </ThemedText>
        </Column>
      </Card>
    </Touchable>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingTop: 0 },
  cell: { padding: CELL_PADDING },
  stretched: { flexGrow: 1 },
  tile: { padding: SPACING.md, gap: SPACING.sm },
});
