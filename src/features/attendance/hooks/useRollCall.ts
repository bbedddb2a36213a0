import {
  amountTextSchema,
  attendanceMarkSchema,
  findSignup,
  formatAmountInput,
  getUnmarkedAttendance,
  isExpectedToAttend,
  isFinished,
  type AttendanceMark,
  type Instant,
  type Person,
  type Session,
  type Signup,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

const rollCallSchema = z.object({
  marks: z.array(attendanceMarkSchema),
  courtCostFils: amountTextSchema,
});

/** One person as the roll-call would record them if it were saved now. */
export interface RollCallEntry {
  person: Person;
  signup: Signup | undefined;
  /** False for someone who had no place, and so cannot be a no-show. */
  isExpected: boolean;
  isMarked: boolean;
  attendance: AttendanceMark['attendance'];
  /** The arrival time that counts while `attendance` is `present`. */
  checkInAt: Instant;
}

export interface RollCall {
  form: ApiForm<z.input<typeof rollCallSchema>, z.output<typeof rollCallSchema>>;
  entries: RollCallEntry[];
  setMarks: (marks: AttendanceMark[]) => void;
  /** Marks present someone who may have no signup. */
  addAttendee: (person: Person) => void;
}

/** An admin's unsaved marks. Submitting finishes the session or, after the finish, corrects it. */
export function useRollCall(session: Session): RollCall {
  const router = useRouter();
  const finishSession = useApiCommand('finishSession');
  const correctSession = useApiCommand('correctSession');
  const [initialCostFils] = useState(session.courtCostFils);
  const [addedPeople, setAddedPeople] = useState<Record<string, Person>>({});
  const params = { id: session.id };
  const form = useApiForm({
    schema: rollCallSchema,
    defaultValues: { marks: [], courtCostFils: formatAmountInput(initialCostFils) },
    send({ marks, courtCostFils }) {
      if (!isFinished(session)) return finishSession.send({ params, body: { marks } });
      const body = courtCostFils === initialCostFils ? { marks } : { marks, courtCostFils };
      return correctSession.send({ params, body });
    },
    onSuccess: () => router.replace(`/sessions/${session.id}/split`),
  });
  useDiscardGuard(form);
  const marks = useWatch({ control: form.control, name: 'marks' });

  function toEntry(person: Person): RollCallEntry {
    const signup = findSignup(session, person.id);
    const mark = marks.find(({ userId }) => userId === person.id);
    return {
      person,
      signup,
      isExpected: signup !== undefined && isExpectedToAttend(signup),
      isMarked: mark !== undefined,
      attendance: mark?.attendance ?? getUnmarkedAttendance(signup),
      checkInAt: mark?.checkInAt ?? signup?.checkInAt ?? session.start,
    };
  }

  function setMarks(newMarks: AttendanceMark[]): void {
    const latestMarks = new Map([...marks, ...newMarks].map((mark) => [mark.userId, mark]));
    const effectiveMarks = [...latestMarks.values()].filter(
      ({ userId, attendance, checkInAt }) =>
        checkInAt || attendance !== getUnmarkedAttendance(findSignup(session, userId)),
    );
    form.setValue('marks', effectiveMarks, { shouldDirty: true });
  }

  function addAttendee(person: Person): void {
    setAddedPeople({ ...addedPeople, [person.id]: person });
    setMarks([{ userId: person.id, attendance: 'present' }]);
  }

  const people = [
    ...Object.values(addedPeople).filter((person) => !findSignup(session, person.id)),
    ...session.signups.map((signup) => signup.user),
  ];
  return { form, entries: people.map(toEntry), setMarks, addAttendee };
}
