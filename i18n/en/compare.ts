export const compare = {
  addOrChangeGreenhouses: 'Add or change greenhouses',
  changeGreenhouses: 'Change greenhouses',
  chooseGreenhouses: 'Choose {{min}}–{{max}} greenhouses',
  statistics: 'Statistics',
  measuredBy: 'Measured by',
  noReadings: 'No readings',
  mixedTimezones: 'all lines show the same moments, though their time zones differ',
  tooFew: {
    title: 'Compare needs two greenhouses',
    ownerMessage: 'Add a greenhouse to see readings side by side.',
    memberMessage: 'Ask an Owner to share more greenhouses with you.',
    openHistory: 'Open History',
  },
};
