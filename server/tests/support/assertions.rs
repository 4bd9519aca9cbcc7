use axum_test::TestResponse;
use serde_json::Value;

pub trait ProblemAssertions {
    fn assert_problem(&self, expected_status: u16, expected_code: &str);

    /// Asserts a 422 whose only field error is `expected_code` on `expected_field`.
    fn assert_field_error(&self, expected_field: &str, expected_code: &str);
}

impl ProblemAssertions for TestResponse {
    #[track_caller]
    fn assert_problem(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status_code(), expected_status, "{}", self.text());
        assert_eq!(self.content_type(), "application/problem+json");
        assert_eq!(self.json::<Value>()["code"], expected_code);
    }

    #[track_caller]
    fn assert_field_error(&self, expected_field: &str, expected_code: &str) {
        self.assert_problem(422, "validation_failed");
        let problem = self.json::<Value>();
        let errors: Vec<_> = problem["errors"]
            .as_array()
            .unwrap()
            .iter()
            .map(|error| (error["field"].as_str(), error["code"].as_str()))
            .collect();
        assert_eq!(errors, [(Some(expected_field), Some(expected_code))]);
    }
}
