import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openLink } from '@/lib/files/links';
import { useInstance } from '@/lib/self-service';
import { Button } from '../kit';

/** The terms, privacy and contact pages of whoever runs this server, where they have named them. */
export function OperatorLinks(): ReactElement {
  const { termsUrl, privacyUrl, contactUrl } = useInstance().data ?? {};
  const pages = Object.entries({ Terms: termsUrl, Privacy: privacyUrl, Contact: contactUrl });
  return (
    <View className="flex-row flex-wrap justify-center">
      {pages.map(
        ([label, url]) =>
          url && (
            <Button key={label} label={label} variant="ghost" size="small" onPress={() => openLink(url)} />
          ),
      )}
    </View>
  );
}
