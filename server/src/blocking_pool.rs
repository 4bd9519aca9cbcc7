//! Runs CPU-bound work off the async executor, with bounded concurrency and a bounded queue.

use std::sync::Arc;

use rayon::{ThreadPool, ThreadPoolBuildError, ThreadPoolBuilder};
use tokio::sync::{Semaphore, oneshot};

use crate::problem::{ApiResult, Problem};

/// Its threads take the next task themselves. With `spawn_blocking` behind a semaphore, a core
/// idles until the executor has started that task.
pub struct BlockingPool {
    workers: ThreadPool,
    /// One permit for each task that is running or queued.
    admissions: Arc<Semaphore>,
}

impl BlockingPool {
    pub fn new(worker_count: usize, queue_capacity: usize) -> Result<Self, ThreadPoolBuildError> {
        // Without a handler a panic aborts the process. `run_task` reports it to the caller.
        let builder = ThreadPoolBuilder::new().panic_handler(drop);
        Ok(Self {
            workers: builder.num_threads(worker_count).build()?,
            admissions: Arc::new(Semaphore::new(worker_count + queue_capacity)),
        })
    }

    /// Runs `task` once a worker is free, unless the request has been cancelled by then. Fails
    /// with 503 if the queue is full.
    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let admission = self
            .admissions
            .clone()
            .try_acquire_owned()
            .map_err(|_| Problem::overloaded())?;
        let (sender, receiver) = oneshot::channel();
        self.workers.spawn(move || {
            if !sender.is_closed() {
                let output = task();
                drop(admission);
                // The request may have been cancelled while the task ran.
                sender.send(output).ok();
            }
        });
        receiver
            .await
            .map_err(|_| Problem::internal("a blocking task panicked"))
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::problem::ErrorCode;

    #[tokio::test]
    async fn runs_next_task_after_a_panic() {
        let pool = BlockingPool::new(1, 1).unwrap();

        let panicked_result = pool.run_task(|| panic!("expected by the test")).await;

        assert!(panicked_result.is_err());
        assert_eq!(pool.run_task(|| 7).await.unwrap(), 7);
    }

    #[tokio::test]
    async fn rejects_task_when_queue_is_full() {
        let pool = BlockingPool::new(1, 0).unwrap();
        let (sender, receiver) = std::sync::mpsc::channel();

        let (first_result, second_result) =
            tokio::join!(pool.run_task(move || receiver.recv()), async {
                let result = pool.run_task(|| ()).await;
                sender.send(()).unwrap();
                result
            });

        assert!(first_result.is_ok());
        assert_eq!(second_result.unwrap_err().code, ErrorCode::Overloaded);
    }
}
