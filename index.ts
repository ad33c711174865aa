import { registerRootComponent } from 'expo';
// Imports load at first use, but links must be listened for from the start.
import '@/services/incomingLinks';
import { App } from '@/app/App';

registerRootComponent(App);
