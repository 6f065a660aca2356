import { useIsOnline } from '@/hooks/useConnection';

import { Button, type ButtonProps } from './Button';

/** A button whose action needs the box. Offline it is disabled, and its icon becomes a lock. */
export function OnlineButton(props: ButtonProps) {
  if (useIsOnline()) return <Button {...props} />;
  return <Button {...props} isDisabled icon={props.icon && 'lock-closed'} />;
}
