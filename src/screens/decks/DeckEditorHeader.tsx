import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { ActionSheet } from '../../components/ActionSheet';
import { DeckExportSheet } from '../../components/DeckExportSheet';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { StackHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../context/SnackbarContext';
import type { DeckForm } from '../../domain/decks/deckForm';
import type { Deck } from '../../domain/types/deck';
import { useDatabaseMutation, useEdit } from '../../hooks/useDatabaseMutation';
import { deleteDeck, duplicateDeck, updateDeck } from '../../services/decks/deckWrites';
import { PRINT_COLORS } from '../../theme/cardColors';
import { makeStyles } from '../../theme/makeStyles';
import { DARK_THEME, useAppTheme } from '../../theme/theme';
import { DeckFormSheet } from './DeckFormSheet';

const SCRIM_COLORS = [PRINT_COLORS.ink, PRINT_COLORS.ink, PRINT_COLORS.ink];
const SCRIM_OPACITIES = [0.7, 0.45, 0];

interface DeckEditorHeaderProps {
  deck: Deck;
  /** True once the banner has scrolled away: the header then has a background and the deck's name. */
  isOpaque: boolean;
}

/** The buttons above the banner, with the deck's menu, form and export sheets. */
export function DeckEditorHeader({ deck, isOpaque }: DeckEditorHeaderProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const navigation = useNavigation();
  const runEdit = useEdit();
  const showSnackbar = useSnackbar();
  const duplicateMutation = useDatabaseMutation(duplicateDeck);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'form' | 'export' | null>(null);
  const hideSheet = (): void => setVisibleSheet(null);

  async function submitForm(form: DeckForm): Promise<void> {
    if (await runEdit(tx => updateDeck(tx, deck.id, form))) {
      hideSheet();
    }
  }

  function openDuplicate(): void {
    duplicateMutation.mutate(deck.id, {
      onSuccess: ({ deckId }) => {
        showSnackbar(`Duplicated ${deck.name}`);
        navigation.navigate('DeckEditor', { deckId });
      },
    });
  }

  function deleteAndClose(): void {
    navigation.goBack();
    void runEdit(tx => deleteDeck(tx, deck.id), `Deleted ${deck.name}`);
  }

  return (
    <View style={[styles.header, isOpaque && styles.opaqueHeader]}>
      {!isOpaque && <LightStatusBar />}
      {!isOpaque && <Gradient colors={SCRIM_COLORS} opacities={SCRIM_OPACITIES} />}
      <ThemeProvider theme={isOpaque ? theme : DARK_THEME}>
        <StackHeader title={isOpaque ? deck.name : undefined}>
          <IconButton
            icon="export-variant"
            label="Export deck"
            onPress={() => setVisibleSheet('export')}
          />
          <IconButton
            icon="dots-vertical"
            label="Deck options"
            onPress={() => setVisibleSheet('menu')}
          />
        </StackHeader>
      </ThemeProvider>
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={deck.name}
        onDismiss={hideSheet}
        actions={[
          {
            icon: 'pencil-outline',
            title: 'Rename or change format',
            onPress: () => setVisibleSheet('form'),
          },
          { icon: 'content-copy', title: 'Duplicate', onPress: openDuplicate },
          {
            icon: 'trash-can-outline',
            title: 'Delete deck',
            isDestructive: true,
            onPress: deleteAndClose,
          },
        ]}
      />
      {visibleSheet === 'form' && (
        <DeckFormSheet
          title="Edit deck"
          initialValues={{ name: deck.name, format: deck.format }}
          submitLabel="Save"
          onSubmit={submitForm}
          onDismiss={hideSheet}
        />
      )}
      <DeckExportSheet
        deckId={deck.id}
        isVisible={visibleSheet === 'export'}
        onDismiss={hideSheet}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueHeader: { backgroundColor: colors.background, pointerEvents: 'auto' },
}));
