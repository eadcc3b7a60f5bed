import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getNextSortOrder, moveItem, removeById, upsertById, type Move } from '../../domain/collections';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import type { Tag } from '../../domain/schemas';
import { tagDeleted } from '../actions';

export const tagsSlice = createSlice({
  name: 'tags',
  initialState: INITIAL_OWNER_DATA.tags,
  reducers: {
    /** Renames the tag `id`, or adds it after the others. */
    tagNamed: (tags, { payload: { id, name } }: PayloadAction<Pick<Tag, 'id' | 'name'>>) => {
      const sortOrder = tags.find((tag) => tag.id === id)?.sortOrder ?? getNextSortOrder(tags);
      return upsertById(tags, { id, name, translationKey: null, sortOrder });
    },
    tagMoved: (tags, { payload }: PayloadAction<Move>) => moveItem(tags, payload),
  },
  extraReducers: (builder) => builder.addCase(tagDeleted, (tags, { payload }) => removeById(tags, payload.tagId)),
});

export const { tagNamed, tagMoved } = tagsSlice.actions;
