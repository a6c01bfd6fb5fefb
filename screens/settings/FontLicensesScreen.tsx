import type { ReactElement } from 'react';
import licenses from '../../assets/licenses/fonts.json';
import { SectionHeader, StackHeader } from '../../primitives/headers';
import { Column, Panel } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';

export function FontLicensesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Font licenses" />
      <ScrollContent>
        <Text color="textSecondary">
          Houselights prints its tickets with these typefaces, each under the
          SIL Open Font License.
        </Text>
        {licenses.fonts.map(({ name, fontFamily, copyright }) => (
          <Column key={name} $gap="xs">
            <Text variant="quote" role="heading" style={{ fontFamily }}>
              {name}
            </Text>
            <Text variant="caption">{copyright}</Text>
          </Column>
        ))}
        <Panel $gap="md">
          <SectionHeader title="The license" />
          {licenses.paragraphs.map(paragraph => (
            <Text key={paragraph} variant="caption" selectable>
              {paragraph}
            </Text>
          ))}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
