/** Makes a function that runs each task after those given before it, whatever became of them. */
export default function takeTurns() {
  let turn = Promise.resolve();
  return function inTurn(task) {
    const result = turn.then(task);
    turn = Promise.allSettled([result]);
    return result;
  };
}
