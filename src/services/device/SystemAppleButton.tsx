import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import type { AppleButtonProps } from '../socialSignIn';

const BUTTON_HEIGHT = 52;

export function SystemAppleButton({ colorScheme, onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[colorScheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}
