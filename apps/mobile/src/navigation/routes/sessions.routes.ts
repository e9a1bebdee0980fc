import { RangeFileScreen } from '@/features/sessions/screens/range-file-screen';
import { SessionDetailScreen } from '@/features/sessions/screens/session-detail-screen';
import {
  EditSessionScreen,
  NewSessionScreen
} from '@/features/sessions/screens/session-form-screen';
import { SessionsScreen } from '@/features/sessions/screens/sessions-screen';
import type { RouteTable } from '@/navigation/route.types';

export type SessionsTabParams = { Sessions: undefined };

export const sessionsTab: RouteTable<SessionsTabParams> = {
  Sessions: {
    path: 'sessions',
    screen: () => SessionsScreen,
    title: t => t('route.sessions')
  }
};

export type SessionsParams = {
  SessionForm: undefined;
  RangeFileImport: undefined;
  SessionDetail: { id: string };
  SessionEdit: { id: string; part?: 'details' };
};

export const sessionsRoutes: RouteTable<SessionsParams> = {
  SessionForm: {
    path: 'sessions/new',
    screen: () => NewSessionScreen,
    title: t => t('route.newSession'),
    kind: 'form'
  },
  RangeFileImport: {
    path: 'sessions/import',
    screen: () => RangeFileScreen,
    title: t => t('sessions:import.title')
  },
  SessionDetail: {
    path: 'sessions/:id',
    screen: () => SessionDetailScreen,
    title: t => t('route.session')
  },
  SessionEdit: {
    path: 'sessions/:id/edit',
    screen: () => EditSessionScreen,
    title: t => t('sessions:form.editTitle'),
    kind: 'form'
  }
};
