import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { queryClient } from './api';
import { SessionGate } from './session/SessionGate';
import { Shell } from './Shell';
import './styles/index.css';

createRoot(document.body).render(
  <QueryClientProvider client={queryClient}>
    <Router base="/desk">
      <SessionGate>
        <Shell />
      </SessionGate>
    </Router>
  </QueryClientProvider>,
);
