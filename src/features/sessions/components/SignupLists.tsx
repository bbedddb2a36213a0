import { formatOrdinal, getStandbyQueue, isActive, type Session, type Signup } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, Pill, Section } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { formatSponsor } from '../sessionText';
import { PersonItem } from './PersonItem';

const PAGE_SIZE = 20;

interface SignupSectionProps {
  title: string;
  signups: Signup[];
  renderSignup: (signup: Signup) => ReactNode;
}

/** A titled card of signups that grows a page at a time, and is absent while it has none. */
export function SignupSection({ title, signups, renderSignup }: SignupSectionProps): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (signups.length === 0) return null;
  return (
    <Section title={title}>
      <Card gap="xs">
        {signups.slice(0, shownCount).map(renderSignup)}
        {signups.length > shownCount && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}

export function StandbyList({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { id: userId } = useAccount();
  if (!isActive(session)) return null;
  return (
    <SignupSection
      title={translator.t('sessions.standby')}
      signups={getStandbyQueue(session)}
      renderSignup={(signup) => (
        <PersonItem
          key={signup.userId}
          person={signup.user}
          subtitle={formatSponsor(translator, session, signup)}
          detail={
            <Pill
              tone={signup.userId === userId ? 'info' : 'neutral'}
              label={formatOrdinal(signup.position, translator.locale)}
            />
          }
        />
      )}
    />
  );
}

export function NoShowList({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  if (session.state === 'cancelled') return null;
  return (
    <SignupSection
      title={t('sessions.noShows')}
      signups={session.signups.filter((signup) => signup.status === 'noShow')}
      renderSignup={(signup) => <PersonItem key={signup.userId} person={signup.user} />}
    />
  );
}
