import {
  createRulesExample,
  formatFils,
  sumBy,
  type Rules,
  type RulesExample,
  type SplitPlayer,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Column, ListItem, Section, Text } from '@/components/ui';
import { SplitWorking } from '@/features/ledger/components/SplitWorking';
import { useTranslation, type Translator } from '@/i18n';

const PLAYER_IDS = ['1', '2', '3', '4', '5', '6'] as const;

function formatArrival({ t }: Translator, { minutesLate }: SplitPlayer): string {
  if (minutesLate === null) return t('rules.example.noShow');
  return t(minutesLate > 0 ? 'rules.example.late' : 'rules.example.onTime', { count: minutesLate });
}

function ExampleSplit({ example }: { example: RulesExample }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { costFils, players, charges, working } = example;
  const people = PLAYER_IDS.map((id) => ({ id, displayName: t(`rules.example.names.${id}`) }));
  return (
    <>
      <Text color="quiet">{t('rules.example.intro', { costFils })}</Text>
      <Column gap="none">
        {people.map(({ id, displayName }) => {
          const player = players.find(({ userId }) => userId === id);
          if (!player) return null;
          const totalFils = sumBy(charges, (charge) =>
            charge.userId === id ? charge.amountFils : 0,
          );
          return (
            <ListItem
              key={id}
              title={displayName}
              subtitle={formatArrival(translator, player)}
              detail={<Text variant="strong">{formatFils(totalFils)}</Text>}
            />
          );
        })}
      </Column>
      <SplitWorking working={working} people={people} />
    </>
  );
}

/** What one court's players would pay. `rules` is undefined while the editor's input is invalid. */
export function WorkedExample({ rules }: { rules: Rules | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('rules.example.title')}>
      <Card gap="md">
        {rules ? (
          <ExampleSplit example={createRulesExample(rules)} />
        ) : (
          <Text color="quiet">{t('rules.example.invalid')}</Text>
        )}
      </Card>
    </Section>
  );
}
