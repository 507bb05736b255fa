import {useState, type ReactElement} from 'react';
import {Chip} from '../../components/controls/Chip';
import {Card} from '../../components/display/Card';
import {SectionTitle} from '../../components/display/SectionTitle';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {exportSteps} from './wording';

export const ExportGuide = (): ReactElement => {
  const [chosen, setChosen] = useState<(typeof exportSteps)[number]>(
    exportSteps[0],
  );
  return (
    <Stack>
      <SectionTitle
        title="How to export"
        detail="Only title, artist, BPM and key are kept. Never file paths."
      />
      <Row wrap gap="sm" role="radiogroup" aria-label="Your DJ program">
        {exportSteps.map(guide => (
          <Chip
            key={guide.program}
            label={guide.program}
            selected={guide === chosen}
            onPress={() => setChosen(guide)}
          />
        ))}
      </Row>
      <Card variant="inset" gap="sm">
        {chosen.steps.map(step => (
          <Text key={step} variant="small">
            {step}
          </Text>
        ))}
      </Card>
    </Stack>
  );
};
