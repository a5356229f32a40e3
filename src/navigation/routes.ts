import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TestCriteria } from '../domain/questionPool';

export type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type TabRoutes = {
  Home: undefined;
  Statistics: undefined;
  Tips: undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TestSetup: Partial<TestCriteria> | undefined;
  Question: { sessionId: string };
  Results: { sessionId: string; isPastTest?: boolean };
  /** Without `sessionId`, Review shows the latest answer to the question. */
  Review: { questionId: string; sessionId?: string };
  Report: { questionId: string };
  Favourites: undefined;
  PastTests: undefined;
  Subject: { subjectId: string };
  Search: undefined;
  Tip: { tipId: string };
  Settings: undefined;
  StudyPlan: undefined;
  About: undefined;
};

type Routes = SignedOutRoutes & SignedInRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
