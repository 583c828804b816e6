import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import type { ManagedStudent } from '@/api/generated';
import { getUserStorageKey } from '@/services/userStorage';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { useCurrentUser } from './CurrentUserContext';

interface StudentSelection {
  students: ManagedStudent[];
  /** Undefined for a user who manages no student. */
  selectedStudent: ManagedStudent | undefined;
  selectStudent(profileId: string): void;
}

const SelectedStudentContext = createContext<StudentSelection | null>(null);

/** Remembers which student a parent is looking at. For a student it is always their own profile. */
export function SelectedStudentProvider({ children }: PropsWithChildren) {
  const { id: userId, students } = useCurrentUser();
  const storageKey = getUserStorageKey(userId, 'selectedStudent');
  // Undefined until the stored choice is read, so that no screen loads the wrong student first.
  const [selectedId, setSelectedId] = useState<string | null>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(setSelectedId, () => setSelectedId(null));
  }, [storageKey]);

  const selection = useMemo(
    () => ({
      students,
      selectedStudent: students.find(({ profileId }) => profileId === selectedId) ?? students.at(0),
      selectStudent(profileId: string) {
        setSelectedId(profileId);
        void AsyncStorage.setItem(storageKey, profileId);
      },
    }),
    [selectedId, storageKey, students],
  );

  if (selectedId === undefined) return null;
  return <SelectedStudentContext value={selection}>{children}</SelectedStudentContext>;
}

export function useStudentSelection(): StudentSelection {
  return useRequiredContext(SelectedStudentContext, 'SelectedStudentProvider');
}

/** For student and parent screens, which the auth guard mounts only when a student exists. */
export function useSelectedStudent(): ManagedStudent {
  const { selectedStudent } = useStudentSelection();
  if (!selectedStudent) throw new Error('useSelectedStudent requires a user with a student.');
  return selectedStudent;
}
