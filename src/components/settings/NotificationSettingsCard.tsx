import type { NotificationSettings } from '@/api/generated';
import { ListCard, SwitchRow, useToast } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useUpdateAccount } from '@/hooks/accounts/useAccountMutations';
import { usePushPermission } from '@/hooks/tracker/usePushPermission';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isFamilyRole } from '@/utils/roles';

/** For families and recruiters. The other roles receive no optional notification. */
export function NotificationSettingsCard() {
  const toast = useToast();
  const isOnline = useIsOnline();
  const { role, notificationSettings: savedSettings } = useCurrentUser();
  const update = useUpdateAccount();
  const { requestPermission } = usePushPermission();
  const isFamily = isFamilyRole(role);

  // Showing the pending value moves a switch at once, and moves it back if the save fails.
  const settings =
    (update.isPending && update.variables.body.notificationSettings) || savedSettings;

  function bindSwitch(name: keyof NotificationSettings) {
    return {
      isOn: settings[name],
      isDisabled: !isOnline,
      onChange(isOn: boolean) {
        const notificationSettings = { ...settings, [name]: isOn };
        update.mutate({ body: { notificationSettings } }, { onError: toast.showError });
        // Without the permission, the reminder arrives by email.
        if (name === 'remindersEnabled' && isOn) void requestPermission();
      },
    };
  }

  return (
    <ListCard title="Notifications">
      {isFamily && (
        <SwitchRow
          icon="notifications"
          label="Weekly reminder"
          description="Only when tasks are due"
          {...bindSwitch('remindersEnabled')}
        />
      )}
      <SwitchRow
        icon="mail-unread"
        label="Contact requests"
        description={isFamily ? 'Email me when a recruiter asks' : 'Email me when a family accepts'}
        {...bindSwitch('requestEmailsEnabled')}
      />
      <SwitchRow
        icon="chatbubble"
        label="Messages"
        description="Email me about new messages"
        {...bindSwitch('messageEmailsEnabled')}
      />
    </ListCard>
  );
}
