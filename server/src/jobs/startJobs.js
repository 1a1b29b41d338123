export async function startJobs({ mailQueue }) {
  await mailQueue.startWorker();
}
