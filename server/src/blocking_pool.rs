//! Runs CPU-bound work off the async executor, with bounded concurrency and a bounded queue.

use std::sync::Arc;

use tokio::sync::Semaphore;

use crate::problem::{ApiResult, Problem};

pub struct BlockingPool {
    workers: Arc<Semaphore>,
    /// One permit for each task that is running or queued.
    admissions: Semaphore,
}

impl BlockingPool {
    pub fn new(worker_count: usize, queue_capacity: usize) -> Self {
        Self {
            workers: Arc::new(Semaphore::new(worker_count)),
            admissions: Semaphore::new(worker_count + queue_capacity),
        }
    }

    /// Runs `task` once a worker is free. Fails with 503 if the queue is full.
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let _admission = (self.admissions.try_acquire()).map_err(|_| Problem::overloaded())?;
        let worker = (self.workers.clone().acquire_owned().await).map_err(Problem::internal)?;
        // The task owns the permit, so a cancelled request cannot exceed `worker_count`.
        tokio::task::spawn_blocking(move || {
            let _worker = worker;
            task()
        })
        .await
        .map_err(Problem::internal)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::problem::ErrorCode;

    #[tokio::test]
    async fn rejects_task_when_queue_is_full() {
        let pool = BlockingPool::new(1, 0);
        let (sender, receiver) = std::sync::mpsc::channel();

        let (first_result, second_result) =
            tokio::join!(pool.run(move || receiver.recv()), async {
                let result = pool.run(|| ()).await;
                sender.send(()).unwrap();
                result
            });

        assert!(first_result.is_ok());
        assert_eq!(second_result.unwrap_err().code, ErrorCode::Overloaded);
    }
}
