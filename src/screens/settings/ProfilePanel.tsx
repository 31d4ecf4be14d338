import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { DISPLAY_NAME_FIELD } from '../../components/accountFields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { FormTextField } from '../../components/TextField';
import { displayNameFormSchema } from '../../domain/accountForms';
import { useActiveSession, useDisplayName } from '../../hooks/account';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { setDisplayName } from '../../services/settings/displayName';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

export function ProfilePanel(): ReactElement {
  const styles = useStyles();
  const account = useActiveSession();
  const displayName = useDisplayName().data;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Panel style={styles.panel}>
      <View style={styles.avatar}>
        <Icon name="account" size={28} color="primary" />
      </View>
      <View style={styles.text}>
        {displayName ? (
          <AppText variant="header">{displayName}</AppText>
        ) : (
          <Skeleton width="60%" height={25} />
        )}
        <AppText variant="meta" numberOfLines={1} ellipsizeMode="middle">
          {account?.email ?? 'Signed in with Apple'}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        label="Edit display name"
        color="primary"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DisplayNameSheet initialName={displayName ?? ''} onDismiss={() => setIsEditing(false)} />
      )}
    </Panel>
  );
}

function DisplayNameSheet({
  initialName,
  onDismiss,
}: {
  initialName: string;
  onDismiss(): void;
}): ReactElement {
  const runEdit = useEdit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: initialName },
  });
  const submitForm = handleSubmit(async ({ displayName }) => {
    if (await runEdit(tx => setDisplayName(tx, displayName))) {
      onDismiss();
    }
  });
  return (
    <Sheet isVisible title="Your name" hasUnsavedInput={formState.isDirty} onDismiss={onDismiss}>
      <FormTextField
        control={control}
        name="displayName"
        {...DISPLAY_NAME_FIELD}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" isLoading={formState.isSubmitting} onPress={() => submitForm()} />
    </Sheet>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
