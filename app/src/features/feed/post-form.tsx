import { EMPTY_POST_MESSAGE, isPostEmpty, POST_MAX_LENGTH } from '@boat-logging/core/feed/post';
import { useNavigation } from 'expo-router';
import { useController } from 'react-hook-form';
import { object } from 'yup';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { createTextSchema } from '../../ui/form/text-schema';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen';
import { publishDraft } from './actions';
import { AudienceField } from './audience-field';
import { deleteDraft, updateDraft, type PostDraft } from './drafts';
import { PhotosField } from './photos-field';

const PARENT_PATH = '/community';

function createSchema({ photos }: PostDraft) {
  const hasContent = (body: string) => !isPostEmpty({ body, photos });
  return object({
    body: createTextSchema('A post', POST_MAX_LENGTH).test(
      'content',
      EMPTY_POST_MESSAGE,
      hasContent,
    ),
  });
}

/** Every change is stored in the draft, so leaving the form loses nothing and asks nothing. */
export function PostForm({ draft }: { draft: PostDraft }) {
  const account = useAccount();
  const navigation = useNavigation();
  const discardDialog = useDisclosure();
  const form = useSubmitForm({
    schema: createSchema(draft),
    defaultValues: { body: draft.body },
    onSubmit: async ({ body }) => {
      await publishDraft(account, draft, body);
      account.services.showToast({ kind: 'success', message: draft.isEdit ? 'Saved' : 'Posted' });
      // The user may have left during a slow upload.
      if (navigation.isFocused()) navigateBack(PARENT_PATH);
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const [saveChanges] = useAction((changes: Partial<PostDraft>) =>
    updateDraft(account, draft, () => changes),
  );
  const [discardDraft] = useAction(async () => {
    await deleteDraft(account, draft);
    navigateBack(PARENT_PATH);
  });
  const discardLabel = draft.isEdit ? 'Discard changes' : 'Discard draft';

  function handleTextChange(body: string) {
    field.onChange(body);
    saveChanges({ body });
  }

  return (
    <Screen
      title={draft.isEdit ? 'Edit Post' : 'New Post'}
      parentPath={PARENT_PATH}
      actions={
        <IconButton
          label={discardLabel}
          icon={draft.isEdit ? 'undo-variant' : 'trash-can-outline'}
          isDisabled={form.isSubmitting}
          onPress={discardDialog.open}
        />
      }
    >
      <ScreenScrollView>
        {form.formError !== undefined && (
          <Banner
            isAlert
            icon="content-save-outline"
            title="Not posted yet"
            message="Your draft is saved on this phone."
          />
        )}
        <Column
          gap="lg"
          padding="lg"
          style={{ pointerEvents: form.isSubmitting ? 'none' : 'auto' }}
        >
          <TextField
            label="Your post"
            placeholder="How was it on the water?"
            multiline
            readOnly={form.isSubmitting}
            value={field.value}
            onChangeText={handleTextChange}
            hint={`${field.value.length} of ${POST_MAX_LENGTH}`}
            error={fieldState.error?.message}
          />
          <PhotosField draft={draft} />
          <AudienceField groupId={draft.groupId} onChange={(groupId) => saveChanges({ groupId })} />
        </Column>
      </ScreenScrollView>
      <ScreenFooter>
        <SubmitButton label={draft.isEdit ? 'Save post' : 'Post'} form={form} />
      </ScreenFooter>
      {discardDialog.isOpen && (
        <ConfirmDialog
          title={`${discardLabel}?`}
          message="What you entered here has not been posted."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={discardDraft}
          onClose={discardDialog.close}
        />
      )}
    </Screen>
  );
}
