import { updateMediaSection, type FilmLinkInput, type FilmLinkResponse } from '@/api/generated';
import { zFilmLinkInput } from '@/api/generated/zod.gen';
import { FormTextField } from '@/components/ui';
import { filmLinkSchema } from '@/services/profiles/itemSchemas';
import { getMaxLength } from '@/utils/textSchemas';

import type { ListDefinition } from './types';

function FilmLinkFields() {
  return (
    <>
      <FormTextField
        name="title"
        label="Title"
        placeholder="What will they see?"
        maxLength={getMaxLength(zFilmLinkInput.shape.title)}
      />
      <FormTextField
        name="url"
        label="Link"
        placeholder="https://"
        hint="Check that the page shows no contact details."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={getMaxLength(zFilmLinkInput.shape.url)}
      />
    </>
  );
}

export const filmLinkList: ListDefinition<FilmLinkInput, FilmLinkResponse> = {
  section: 'media',
  noun: 'link',
  empty: {
    icon: 'link',
    title: 'Film links',
    message: 'Link to longer film on Hudl, YouTube, Vimeo or another site.',
  },
  getItems: (profile) => profile.sections.media.items,
  request: updateMediaSection,
  schema: filmLinkSchema,
  createValues: () => ({ title: '', url: '' }),
  toValues: ({ title, url }) => ({ title, url }),
  Fields: FilmLinkFields,
  describeItem: ({ title, host }) => ({ icon: 'link', title, subtitle: host }),
};
