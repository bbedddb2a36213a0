import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row>
        <Text grow variant="label" color="quiet" role="heading" aria-level={2}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
