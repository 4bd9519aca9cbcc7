use crate::support::{ProblemAssertions, TestApp};

#[tokio::test]
async fn returns_problem_for_unknown_path() {
    let app = TestApp::start().await;

    let response = app.server.get("/unknown").await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn returns_problem_for_unsupported_method() {
    let app = TestApp::start().await;

    let response = app.server.post("/health").await;

    response.assert_problem(405, "method_not_allowed");
}
