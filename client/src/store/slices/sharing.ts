import type { UsageItem } from '@mewtrition/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SHARING } from '../../domain/communitySchemas';
import type { DateKey } from '../../domain/dates';

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState: INITIAL_SHARING,
  reducers: {
    sharingEnabled: (sharing, { payload }: PayloadAction<{ installId: string }>) => {
      sharing.shareCommunity = true;
      sharing.installId = payload.installId;
    },
    sharingDisabled: (sharing) => {
      sharing.shareCommunity = false;
      sharing.queue = [];
      // Even a submission that failed may have reached the backend.
      sharing.pendingDelete = sharing.installId !== null;
    },
    usageQueued: (sharing, { payload }: PayloadAction<UsageItem[]>) => {
      sharing.queue = payload.map((item) => ({ ...item, pending: true }));
    },
    usageSubmitted: (sharing, { payload }: PayloadAction<{ sentAt: string; sentDate: DateKey }>) => {
      sharing.lastSyncAt = payload.sentAt;
      sharing.lastSyncDate = payload.sentDate;
      for (const item of sharing.queue) item.pending = false;
    },
    usageDeleted: (sharing) => {
      sharing.pendingDelete = false;
    },
  },
});

export const { sharingEnabled, sharingDisabled, usageQueued, usageSubmitted, usageDeleted } = sharingSlice.actions;
export const selectSharing = sharingSlice.selectSlice;
