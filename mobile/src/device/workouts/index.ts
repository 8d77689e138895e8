import { config } from '../../config';
import { healthStore } from './healthStore';
import { sampleWorkouts } from './sampleWorkouts';

export const workoutSource = config.localMode ? sampleWorkouts : healthStore;
