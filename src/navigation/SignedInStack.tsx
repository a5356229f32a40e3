import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { QuestionScreen } from '../screens/question/QuestionScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { PastTestsScreen } from '../screens/results/PastTestsScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudyPlanScreen } from '../screens/settings/StudyPlanScreen';
import { SubjectScreen } from '../screens/statistics/SubjectScreen';
import { TestSetupScreen } from '../screens/testSetup/TestSetupScreen';
import { TipScreen } from '../screens/tips/TipScreen';
import type { SignedInRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="TestSetup" component={TestSetupScreen} />
      <Stack.Screen name="Question" component={QuestionScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="PastTests" component={PastTestsScreen} />
      <Stack.Screen name="Subject" component={SubjectScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Tip" component={TipScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
