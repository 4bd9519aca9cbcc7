//! Reuses planners, each of which holds scratch memory in proportion to the graph.

use std::sync::{Mutex, MutexGuard, PoisonError};

use road_graph::RoadGraph;
use stop_planner::Planner;

/// Planners are created on demand, so there are never more than there are routing workers.
#[derive(Default)]
pub struct PlannerPool {
    idle_planners: Mutex<Vec<Planner>>,
}

impl PlannerPool {
    /// Every call must pass the same `graph`.
    pub fn run_with_planner<T>(
        &self,
        graph: &RoadGraph,
        task: impl FnOnce(&mut Planner) -> T,
    ) -> T {
        let idle_planner = self.lock_idle_planners().pop();
        let mut planner = idle_planner.unwrap_or_else(|| Planner::new(graph));
        let output = task(&mut planner);
        self.lock_idle_planners().push(planner);
        output
    }

    fn lock_idle_planners(&self) -> MutexGuard<'_, Vec<Planner>> {
        self.idle_planners
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
