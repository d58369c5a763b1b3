export default {
  name: 'Tonkla',
  slug: 'tonkla',
  scheme: 'tonkla',
  platforms: ['ios', 'android', 'web'],
};
