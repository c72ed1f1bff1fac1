import { createTaskHandler } from '../../workers/taskHandler';
import { tasks } from './tasks';

export default createTaskHandler(tasks);
