import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { getLanguageDirection } from '@/i18n/bidi';
import { usePreferences } from '@/preferences';

/** Sets `dir` on the document, which modals inherit, and on a view, from which react-native-web resolves `start`. */
export function DocumentDirection({ children }: PropsWithChildren): ReactElement {
  const language = usePreferences((preferences) => preferences.language);
  const attributes = { lang: language, dir: getLanguageDirection(language) };

  useLayoutEffect(() => {
    Object.assign(document.documentElement, attributes);
  });

  return (
    <View style={{ flex: 1 }} {...attributes}>
      {children}
    </View>
  );
}
