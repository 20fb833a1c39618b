import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';
import type { ScreenList } from '../../navigation/types';

export type AuthRoutes = {
  SignIn: undefined;
  VerifyCode: { email: string };
};

export const authScreens = {
  SignIn: { component: SignInScreen },
  VerifyCode: { component: VerifyCodeScreen },
} satisfies ScreenList<AuthRoutes>;
