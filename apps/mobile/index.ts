import './global.css';
import '@/config/intl';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';

registerRootComponent(Root);
