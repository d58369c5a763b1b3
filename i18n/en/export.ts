export const csvExport = {
  subtitle: 'Every reading, in a file that Excel opens',
  metrics: 'Metrics',
  metricRequired: 'Choose at least one metric.',
  retentionWarning:
    'Single readings are kept for one year, so the file has none before {{date}}. History still shows those days by the hour.',
  submit: 'Export CSV',
  progress: 'Preparing the file',
  rowCount_one: '{{rowCount}} reading',
  rowCount_other: '{{rowCount}} readings',
  cancelled: 'Export cancelled. No file was saved.',
  exported: 'Exported {{rows}}',
  shareAgain: 'Share again',
  shareFailed: 'Sharing did not open. Try again.',
  downloadAgain: 'Download again',
  empty: 'No file was made. Try a longer period or other dates.',
  failed: 'The export failed. No file was saved.',
  fileError: 'The file could not be saved. Free some space and try again.',
  noGreenhouse: {
    title: 'Nothing to export yet',
    ownerMessage: 'Add a greenhouse and connect a device first.',
    memberMessage: 'Ask an Owner to share a greenhouse with you.',
  },
};
