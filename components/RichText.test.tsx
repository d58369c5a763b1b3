import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n, type TranslationKey } from '@/i18n/createI18n';

import { RichText } from './RichText';

function renderSentence(name: string) {
  const i18n = createI18n('en');
  i18n.addResource('en', 'translation', 'sentence', 'Turn <b>{{name}}</b> on at {{time}}.');
  render(
    <I18nextProvider i18n={i18n}>
      <RichText translationKey={'sentence' as TranslationKey} values={{ name, time: '06:00' }} />
    </I18nextProvider>,
  );
}

describe('RichText', () => {
  it('shows the marked part in bold', () => {
    renderSentence('Exhaust fan');

    expect(screen.getByText('Exhaust fan')).toHaveStyle({ fontFamily: 'Anuphan_700Bold' });
  });

  it.each(['</b>A & <i>B', '{{time}}', '$t(common.cancel)'])(
    'shows the value %j as text',
    (name) => {
      renderSentence(name);

      expect(screen.getByText(`Turn ${name} on at 06:00.`)).toBeOnTheScreen();
    },
  );
});
