import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Card, IconTile, Screen, Text, type IconName } from '@/components/ui';
import { privacyNotice, termsOfUse, type LegalDocument } from '@/config/legalDocuments';

interface LegalScreenProps {
  title: string;
  icon: IconName;
  document: LegalDocument;
}

function LegalScreen({ title, icon, document }: LegalScreenProps) {
  const navigation = useNavigation();

  return (
    <Screen header="back" title={title} hasOfflineBanner={false}>
      <Card isFeatured>
        <IconTile icon={icon} size={44} />
        <Text variant="subheading">{document.summary}</Text>
      </Card>
      {document.sections.map((section) => (
        <View key={section.title} className="gap-2 px-1 pt-2">
          <Text role="heading" variant="heading">
            {section.title}
          </Text>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textMuted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Button
        label="Ask us a question"
        variant="secondary"
        className="mt-2"
        onPress={() => navigation.navigate('Support')}
      />
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalScreen title="Privacy" icon="lock-closed" document={privacyNotice} />;
}

export function TermsScreen() {
  return <LegalScreen title="Terms of use" icon="document-text" document={termsOfUse} />;
}
