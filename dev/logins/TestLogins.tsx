import type { Credentials } from '@arba/domain';
import axios from 'axios';
import type { ReactNode } from 'react';
import { Button, Row, Section } from '@/components/ui';
import { storeCredentials } from '@/store/account';
import { useStores } from '@/store/useStores';
import { TEST_LOGINS } from './accounts';
import { SERVER_ORIGIN } from './serverOrigin';

export function TestLogins(): ReactNode {
  const stores = useStores();

  async function signInAs(email: string): Promise<void> {
    const { data } = await axios.post<Credentials>(`${SERVER_ORIGIN}/dev/sign-in`, { email });
    storeCredentials(stores, data);
  }

  return (
    <Section title="Test logins">
      <Row wrap>
        {TEST_LOGINS.map(({ email, label }) => (
          <Button
            key={email}
            grow
            isCompact
            variant="outlined"
            label={label}
            onPress={() => signInAs(email)}
          />
        ))}
      </Row>
    </Section>
  );
}
