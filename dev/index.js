import { registerRootComponent } from 'expo';
import Workbench from './Workbench.jsx';

registerRootComponent(Workbench);
