use crate::support::{ProblemAssertions, TestApp};

#[tokio::test]
async fn answers_unknown_path_with_problem() {
    let app = TestApp::start().await;

    let response = app.server.get("/unknown").await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn answers_unsupported_method_with_problem() {
    let app = TestApp::start().await;

    let response = app.server.post("/health").await;

    response.assert_problem(405, "method_not_allowed");
}
