import EmailLinkScreen from './EmailLinkScreen';
import InvitationScreen from './InvitationScreen';
import MagicLinkScreen from './MagicLinkScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';
import VerifyEmailScreen from './VerifyEmailScreen';

export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'EmailLink', component: EmailLinkScreen},
];

/** Opened by e-mailed links, with or without a session. */
export const linkRoutes = [
  {name: 'MagicLink', component: MagicLinkScreen},
  {name: 'ResetPassword', component: ResetPasswordScreen},
  {name: 'VerifyEmail', component: VerifyEmailScreen},
  {name: 'Invitation', component: InvitationScreen},
];
