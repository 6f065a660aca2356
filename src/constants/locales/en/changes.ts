import type { changes as source } from '../ms/changes';
import type { Translation } from '../types';

export const changes: Translation<typeof source> = {
  title: 'Change log',
  emptyTitle: 'No changes',
  emptyMessage: 'No change matches these filters.',
  user: 'User',
  device: 'Phone',
  date: 'Date',
  all: 'All',
  filter: 'Filter',
  clearFilters: 'Clear filters',
  box: 'The TV box',
  firstAdmin: 'The Administrator',
  record: 'a record',
  subject: '%{noun} “%{summary}”',
  detailsTitle: 'Change details',
  before: 'Before: %{value}',
  after: 'After: %{value}',
  empty: '(empty)',
  yes: 'Yes',
  no: 'No',
  reference: '(selected)',
  sentences: {
    create: '%{actor} added %{subject}',
    update: '%{actor} changed %{subject}',
    delete: '%{actor} deleted %{subject}',
    restore: '%{actor} restored %{subject}',
    close: '%{actor} closed %{subject}',
    reopen: '%{actor} reopened %{subject}',
    purge: '%{actor} permanently removed %{subject}',
  },
};
