import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceServices, useExternalApps } from '@/device';
import {
  Header,
  Icon,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Skyline,
  Text,
  Wordmark,
  type IconName,
} from '@/ui';

import { useOperator } from '../hooks';

const ATTRIBUTIONS: { icon: IconName; label: string; description: string; url: string }[] = [
  {
    icon: 'earth-outline',
    label: 'Cities, districts and ZIP codes',
    description: 'Adapted from GeoNames, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'trail-sign-outline',
    label: 'Streets and addresses',
    description: '© OpenStreetMap contributors, ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'map-outline',
    label: 'Maps',
    description: '© Mapbox, © OpenStreetMap contributors',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    icon: 'color-palette-outline',
    label: 'Illustrations',
    description: 'Fluent Emoji by Microsoft, MIT License',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    icon: 'shapes-outline',
    label: 'Icons',
    description: 'Ionicons by Ionic, MIT License',
    url: 'https://ionic.io/ionicons',
  },
  {
    icon: 'text-outline',
    label: 'Typeface',
    description: 'DM Sans, SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/dm-fonts',
  },
];

function OperatorSection(): ReactNode {
  const { composeEmail } = useExternalApps();
  const operator = useOperator();
  if (!operator) return null;

  const { name, address, supportEmail } = operator;
  return (
    <RowGroup title="Operated by">
      <Row icon="business-outline" label={name} description={address ?? undefined} />
      {supportEmail ? (
        <Row
          icon="mail-outline"
          label="Support"
          description={supportEmail}
          onPress={() => composeEmail(supportEmail)}
        />
      ) : null}
    </RowGroup>
  );
}

export function AboutScreen(): ReactNode {
  const { appVersion } = useDeviceServices();
  const { openWebsite } = useExternalApps();
  return (
    <Screen header={<Header title="About" />}>
      <ScrollContent>
        <View className="min-h-44 overflow-hidden rounded-lg p-5">
          <Skyline />
          <Wordmark color="white" />
          <Text variant="detail" color="white">
            Version {appVersion}
          </Text>
        </View>
        <OperatorSection />
        <RowGroup title="Data and credits">
          {ATTRIBUTIONS.map(({ url, ...rowProps }) => (
            <Row
              key={url}
              {...rowProps}
              trailing={<Icon name="open-outline" size={18} color="subtle" />}
              onPress={() => openWebsite(url)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
