import { ChangePasswordScreen } from './ChangePasswordScreen';
import { AcceptInvitationScreen, ResetPasswordScreen } from './CodeScreens';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

export const signedOutAccountScreens = {
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  AcceptInvitation: AcceptInvitationScreen,
};

export const accountScreens = { ChangePassword: ChangePasswordScreen };
