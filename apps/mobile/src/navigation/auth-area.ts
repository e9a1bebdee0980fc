import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { defineArea } from '@/navigation/linking';
import { authRoutes, onboardingRoutes } from '@/navigation/routes/auth.routes';
import { StyledStack } from '@/navigation/styled-stack';

export const AuthStack = createNativeStackNavigator({
  screens: authRoutes
}).with(StyledStack);

export const authArea = defineArea('auth', AuthStack);

export const onboardingArea = defineArea(
  'onboarding',
  createNativeStackNavigator({ screens: onboardingRoutes }).with(StyledStack)
);
