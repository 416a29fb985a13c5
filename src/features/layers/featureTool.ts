import { FeatureCard } from '@features/card/FeatureCard';
import { FeatureTaps } from '@features/card/FeatureTaps';
import type { MapTool } from '@features/map/mapTool';
import { FEATURE_TOOL } from '@state/fieldData/selection';

export const featureTool: MapTool = { id: FEATURE_TOOL, OnMap: FeatureTaps, Panel: FeatureCard };
