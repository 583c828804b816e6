import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { VerificationNotice } from '@/components/accounts/VerificationNotice';
import { SavedProfileList } from '@/components/discovery/SavedProfileList';
import { SavedSearchList } from '@/components/discovery/SavedSearchList';
import { Screen, SegmentedControl } from '@/components/ui';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { useFollowUpdateCount } from '@/hooks/discovery/useFollowUpdateCount';

type Segment = 'saved' | 'following' | 'searches';

export function SavedScreen() {
  const navigation = useNavigation();
  const updateCount = useFollowUpdateCount();
  const [segment, setSegment] = useState<Segment>('saved');
  const openDiscover = () => navigation.navigate('Tabs', { screen: 'Discover' });

  if (!useIsVerified()) {
    return (
      <Screen title="Saved">
        <VerificationNotice />
      </Screen>
    );
  }

  return (
    <Screen title="Saved" layout="fixed">
      <SegmentedControl<Segment>
        options={[
          { value: 'saved', label: 'Saved' },
          { value: 'following', label: 'Following', badgeCount: updateCount },
          { value: 'searches', label: 'Searches' },
        ]}
        value={segment}
        onChange={setSegment}
        className="mx-gutter mb-2.5"
      />
      {segment === 'searches' ? (
        <SavedSearchList onFindStudents={openDiscover} />
      ) : (
        <SavedProfileList key={segment} list={segment} onFindStudents={openDiscover} />
      )}
    </Screen>
  );
}
