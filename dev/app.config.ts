import app from '../app.json' with { type: 'json' };

export default {
  ...app.expo,
  platforms: ['web'],
  web: { lang: 'en-AU', favicon: '../assets/favicon.png' },
};
