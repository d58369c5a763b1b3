export { VictoryArea, VictoryAxis, VictoryLine, VictoryScatter } from 'victory';
